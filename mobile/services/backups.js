import { get } from "./http";

export const backupsQuery = { queryKey: ["backups"], queryFn: () => get("/backups") };
