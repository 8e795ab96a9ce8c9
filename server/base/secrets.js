import { createHash, randomBytes } from "node:crypto";

export const newSecret = () => randomBytes(32).toString("base64url");

/** What is stored in place of a secret, and what tells two requests apart. */
export const hashOf = (text) => createHash("sha256").update(text).digest("base64url");
