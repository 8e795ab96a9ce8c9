// Copying and checking a large book takes seconds, which bookings must not wait for.
import { parentPort, workerData } from "node:worker_threads";
import { backUp } from "./commands.js";

const { location, folder, ...naming } = workerData;
try {
	parentPort.postMessage(await backUp(location, folder, naming));
} catch (error) {
	parentPort.postMessage({ failure: { ...error, message: error.message } });
}
