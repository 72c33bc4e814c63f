import { useState } from "react";
import { Screen } from "@/src/components/layout/screen";
import { CodeStep } from "@/src/components/pin-reset/code-step";
import { MobileStep } from "@/src/components/pin-reset/mobile-step";
import { PinStep } from "@/src/components/pin-reset/pin-step";
import type { CodeRequest, VerifiedCode } from "@/src/services/pin-reset";
import { showToast } from "@/src/stores/toast-store";
import type { ScreenProps } from "../routes";

export function ForgotPinScreen({ navigation }: ScreenProps<"ForgotPin">) {
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const [verifiedCode, setVerifiedCode] = useState<VerifiedCode | null>(null);

  function returnToLogin(cardNumber: string) {
    setCodeRequest(null);
    setVerifiedCode(null);
    showToast(`New PIN saved for card ${cardNumber}`);
    navigation.navigate("Login", { cardNumber });
  }

  function renderStep() {
    if (verifiedCode) {
      return (
        <PinStep
          verifiedCode={verifiedCode}
          onSaved={returnToLogin}
          onChangeCode={() => setVerifiedCode(null)}
        />
      );
    }
    if (codeRequest) {
      return (
        <CodeStep
          codeRequest={codeRequest}
          onRequested={setCodeRequest}
          onVerified={setVerifiedCode}
          onChangeMobile={() => setCodeRequest(null)}
        />
      );
    }
    return <MobileStep onRequested={setCodeRequest} />;
  }

  return (
    <Screen title="Forgot PIN" offlineMessage="Connect to set a new PIN">
      {renderStep()}
    </Screen>
  );
}
