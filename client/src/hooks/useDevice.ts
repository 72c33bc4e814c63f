import { getDependencies, type Device } from "@/src/services/dependencies";

export function useDevice(): Device {
  return getDependencies().device;
}
