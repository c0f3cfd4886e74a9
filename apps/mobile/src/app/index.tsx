import { HomeScreen } from "@/features/projects/components/HomeScreen";

export default HomeScreen;
