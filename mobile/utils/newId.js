import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

// randomUUID is missing on a plain-HTTP page.
export const newId = () => v7({ random: getRandomValues(new Uint8Array(16)) });
