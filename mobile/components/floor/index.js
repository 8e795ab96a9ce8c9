export { default as FloorTable } from "./FloorTable";
export { default as FreeUntil } from "./FreeUntil";
export { default as HallTabs } from "./HallTabs";
export { default as Legend } from "./Legend";
export { default as NoTables } from "./NoTables";
export { default as PlanCanvas } from "./PlanCanvas";
export { default as WalkInDialog } from "./WalkInDialog";
