export { default as AddWaitDialog } from "./AddWaitDialog";
export { default as SeatWaitingDialog } from "./SeatWaitingDialog";
export { default as WaitRow } from "./WaitRow";
