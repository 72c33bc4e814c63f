import type { SmsSettings } from "../../config/sms.settings";
import { fillTemplates } from "./template";

export interface Sms {
  mobile: string;
  message: string;
  templateId: string;
}

export function buildGatewayRequest(sms: Sms, settings: SmsSettings): Request {
  const { SMS_METHOD: method, SMS_SECRET: secret } = settings;
  const url = new URL(settings.SMS_URL);
  const fields = fillTemplates(settings.SMS_FIELDS, { ...sms, secret });
  const headers = new Headers(fillTemplates(settings.SMS_HEADERS, { secret }));

  if (method === "GET") {
    for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
    return new Request(url, { method, headers });
  }
  if (settings.SMS_BODY_FORMAT === "json") {
    headers.set("Content-Type", "application/json");
    return new Request(url, { method, headers, body: JSON.stringify(fields) });
  }
  return new Request(url, { method, headers, body: new URLSearchParams(fields) });
}
