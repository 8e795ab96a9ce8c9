export { default as CallRow } from "./CallRow";
export { default as IncomingCall } from "./IncomingCall";
export { default as LinePrompt } from "./LinePrompt";
