import { z } from "zod";

export const scholarlySettingsSchema = z.object({});
