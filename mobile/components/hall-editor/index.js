export { default as AddTablesDialog } from "./AddTablesDialog";
export { default as EditTableDialog } from "./EditTableDialog";
export { default as HallDialog } from "./HallDialog";
export { default as MovableTable } from "./MovableTable";
