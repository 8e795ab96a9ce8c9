// The files of one report, which is null while its period is not valid.
import { reportFile } from "../../services/reports";
import { FileButtons } from "../files";

export default function ExportButtons({ report, kind }) {
	return (
		<FileButtons kind={kind} fetchFile={report && ((options) => reportFile({ ...report, ...options }))} />
	);
}
