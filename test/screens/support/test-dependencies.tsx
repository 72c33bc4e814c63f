import type { CallableName, CallableRequest, CallableResponse } from "@lamplight/contracts";
import { TextInput } from "react-native";
import {
  registerDependencies,
  type AuthUser,
  type DatePickerProps,
} from "@/src/services/dependencies";

/** A handler returns the response, or throws an AppError. A call without a handler stays pending. */
export type CallableHandlers = {
  [Name in CallableName]?: (
    request: CallableRequest<Name>
  ) => CallableResponse<Name> | Promise<CallableResponse<Name>>;
};

export function createDeferred<Value>() {
  let resolve: (value: Value) => void = () => undefined;
  let reject: (error: Error) => void = () => undefined;
  const promise = new Promise<Value>((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}

const pendingCalls: { reject(error: Error): void }[] = [];

function createPendingCall(): Promise<unknown> {
  const call = createDeferred();
  pendingCalls.push(call);
  return call.promise;
}

// The 15 s timeout of a pending call would keep the Jest process alive.
afterEach(() => {
  pendingCalls.splice(0).forEach((call) => call.reject(new Error("The test has ended.")));
});

function TestDatePicker({ onSelect }: DatePickerProps) {
  return <TextInput aria-label="Choose a date" onChangeText={onSelect} />;
}

/** Registers a scripted backend and device. Assign to `handlers` later to change a response. */
export function registerTestDependencies(
  handlers: CallableHandlers = {},
  authUser: AuthUser | null = null
) {
  const backend = {
    call: jest.fn(async (name: CallableName, request: unknown): Promise<unknown> => {
      const handler = handlers[name];
      return handler ? handler(request as never) : createPendingCall();
    }),
    signIn: jest.fn(async (_customToken: string) => undefined),
    signOut: jest.fn(async () => undefined),
    getAuthUser: jest.fn(async () => authUser),
    runFirestore: jest
      .fn()
      .mockRejectedValue(new Error("Mock the service module that reads Firestore.")),
  };
  const device = {
    DatePicker: TestDatePicker,
    openSettings: jest.fn(async () => undefined),
    playLampSound: jest.fn(async () => undefined),
    raiseBrightness: jest.fn(async () => undefined),
    restoreBrightness: jest.fn(async () => undefined),
  };
  registerDependencies({ backend, device });

  function getRequests<Name extends CallableName>(name: Name) {
    return backend.call.mock.calls
      .filter(([calledName]) => calledName === name)
      .map(([, request]) => request as CallableRequest<Name>);
  }

  return { backend, device, handlers, getRequests };
}
