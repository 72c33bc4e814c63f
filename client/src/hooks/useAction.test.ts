import { act, renderHook } from "@testing-library/react-native";
import { useAction } from "./useAction";

it("runs the action once for a double tap", async () => {
  const action = jest.fn(async () => "done");
  const { result } = await renderHook(() => useAction(action));

  await act(() => Promise.all([result.current.run(), result.current.run()]));

  expect(action).toHaveBeenCalledTimes(1);
});

it("replaces the text of an unexpected error with a general message", async () => {
  const { result } = await renderHook(() =>
    useAction(() => Promise.reject(new TypeError("x is undefined")))
  );

  await act(() => result.current.run());

  expect(result.current.error?.message).toBe("Something went wrong. Please try again.");
});
