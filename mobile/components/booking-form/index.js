export { default as BookingEditor } from "./BookingEditor";
