import { HomeScreen } from "@/features/home/components/HomeScreen";

export default HomeScreen;
