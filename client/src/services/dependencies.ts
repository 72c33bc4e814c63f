import type { CallableName, Role } from "@lamplight/contracts";
import type { Firestore } from "firebase/firestore/lite";
import type { ComponentType } from "react";

export interface AuthUser {
  userId: string;
  role: Role;
}

export interface Backend {
  /** Rejects with an AppError. */
  call(name: CallableName, request: unknown): Promise<unknown>;
  signIn(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  getAuthUser(): Promise<AuthUser | null>;
  /** Rejects with an AppError. */
  runFirestore<Result>(operation: (firestore: Firestore) => Promise<Result>): Promise<Result>;
}

/** All dates are YYYY-MM-DD. The picker is open for as long as it is mounted. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}

export interface Device {
  DatePicker: ComponentType<DatePickerProps>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  playLampSound(): Promise<void>;
  raiseBrightness(): Promise<void>;
  restoreBrightness(): Promise<void>;
}

export interface AppDependencies {
  backend: Backend;
  device: Device;
}

let registeredDependencies: AppDependencies | undefined;

export function registerDependencies(dependencies: AppDependencies): void {
  registeredDependencies = dependencies;
}

export function getDependencies(): AppDependencies {
  if (!registeredDependencies) {
    throw new Error("getDependencies() was called before createApp(dependencies).");
  }
  return registeredDependencies;
}
