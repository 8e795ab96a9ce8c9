export { default as SharedNumbers } from "./SharedNumbers";
export { default as UncreditedRequests } from "./UncreditedRequests";
