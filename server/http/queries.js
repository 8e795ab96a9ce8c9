// Pieces that several routes' query strings share.
import { choiceField } from "@reservation-book/rules";
import { z } from "zod";

export const cursorParam = z.string().max(20_000).optional();

export const flagParam = z.stringbool("This is true or false.").optional();

export const separatorParam = choiceField(["comma", "semicolon"]).default("comma");
