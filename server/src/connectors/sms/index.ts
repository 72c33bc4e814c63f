import type { ConnectorDependencies } from "../dependencies";
import { buildGatewayRequest, type Sms } from "./gateway-request";
import { fillTemplate } from "./template";

/** Each method returns whether the gateway accepted the message. A failure is logged, not thrown. */
export interface SmsGateway {
  sendResetCode(mobile: string, code: string): Promise<boolean>;
  sendCardNumber(mobile: string, cardNumber: string): Promise<boolean>;
}

/** Sends through the HTTP gateway account that the library system already uses. */
export function createSmsGateway({ settings, logger }: ConnectorDependencies): SmsGateway {
  const college = settings.COLLEGE_NAME;

  function reportFailure(reason: string): false {
    logger.warn("SMS gateway request failed.", { reason });
    return false;
  }

  async function sendSms(sms: Sms): Promise<boolean> {
    const signal = AbortSignal.timeout(settings.SMS_TIMEOUT_MS);
    try {
      const request = buildGatewayRequest(sms, settings);
      const response = await fetch(request, { signal, redirect: "manual" });
      const body = await response.text();
      if (!response.ok) return reportFailure(`The reply has status ${response.status}.`);
      if (!body.includes(settings.SMS_SUCCESS_TEXT)) {
        return reportFailure("The reply does not contain SMS_SUCCESS_TEXT.");
      }
      return true;
    } catch {
      // The error is not logged: it can quote the URL, with the number, the code and the secret.
      return reportFailure(signal.aborted ? "Exceeded SMS_TIMEOUT_MS." : "Connection error.");
    }
  }

  return {
    sendResetCode: (mobile, code) =>
      sendSms({
        mobile,
        message: fillTemplate(settings.SMS_RESET_TEXT, { code, college }),
        templateId: settings.SMS_RESET_TEMPLATE_ID,
      }),
    sendCardNumber: (mobile, cardNumber) =>
      sendSms({
        mobile,
        message: fillTemplate(settings.SMS_APPROVAL_TEXT, { cardNumber, college }),
        templateId: settings.SMS_APPROVAL_TEMPLATE_ID,
      }),
  };
}
