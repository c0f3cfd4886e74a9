import { AiTasksScreen } from "@/features/ai/components/AiTasksScreen";

export default AiTasksScreen;
