import { WarehouseScreen } from "@/features/warehouse/components/WarehouseScreen";

export default WarehouseScreen;
