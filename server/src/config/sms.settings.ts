import { z } from "zod";

export const smsSettingsSchema = z.object({});
