import {
  refusalSchema,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  type RefusalDetails,
} from "@lamplight/contracts";

export type CallOutcome<Name extends CallableName> =
  | { response: CallableResponse<Name>; refusal?: undefined }
  | { response?: undefined; refusal: RefusalDetails };

export interface CallableClient {
  /** Returns the response or the refusal. */
  tryCall<Name extends CallableName>(name: Name, data: unknown): Promise<CallOutcome<Name>>;
  /** Returns the response, and throws on a refusal. */
  call<Name extends CallableName>(
    name: Name,
    data: CallableRequest<Name>
  ): Promise<CallableResponse<Name>>;
  /** Returns the refusal, and throws on a response. */
  getRefusal(name: CallableName, data: unknown): Promise<RefusalDetails>;
}

export interface ClientOptions {
  idToken?: string;
  /** The caller's IP address, as Google's front end would report it. */
  address?: string;
}

/** Speaks the callable protocol over HTTP. `getBaseUrl` is asked again for each call. */
export function createCallableClient(
  getBaseUrl: () => string,
  { idToken, address }: ClientOptions = {}
): CallableClient {
  const tryCall: CallableClient["tryCall"] = async (name, data) => {
    const response = await fetch(`${getBaseUrl()}/${name}`, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(idToken && { Authorization: `Bearer ${idToken}` }),
        ...(address && { "X-Forwarded-For": address }),
      },
      body: JSON.stringify({ data }),
    });
    const body = await response.json();
    return response.ok
      ? { response: body.result }
      : { refusal: refusalSchema.parse(body.error.details) };
  };

  return {
    tryCall,
    async call(name, data) {
      const { response, refusal } = await tryCall(name, data);
      if (refusal) throw new Error(`${name} was refused with ${refusal.code}: ${refusal.message}`);
      return response;
    },
    async getRefusal(name, data) {
      const { response, refusal } = await tryCall(name, data);
      if (!refusal)
        throw new Error(`${name} returned ${JSON.stringify(response)}, expected a refusal.`);
      return refusal;
    },
  };
}

/** Does what signInWithCustomToken does in the app, against the Auth emulator. */
export async function exchangeCustomToken(customToken: string): Promise<string> {
  const path = "identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test";
  const response = await fetch(`http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ token: customToken, returnSecureToken: true }),
  });
  if (!response.ok) throw new Error(`signInWithCustomToken returned status ${response.status}.`);
  return (await response.json()).idToken;
}
