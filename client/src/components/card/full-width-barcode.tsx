import type { Member } from "@lamplight/contracts";
import { StatusBar } from "expo-status-bar";
import { Modal, Pressable, useWindowDimensions, View } from "react-native";
import type { CardWarning } from "@/src/utils/card-status";
import { Text } from "../ui/text";
import { CardBarcode } from "./card-barcode";
import { CardWarningBand } from "./card-warning-band";

const BARCODE_HEIGHT = 200;

interface FullWidthBarcodeProps {
  member: Member;
  warning: CardWarning | null;
  onClose(): void;
}

export function FullWidthBarcode({ member, warning, onClose }: FullWidthBarcodeProps) {
  const { width } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Enlarged barcode"
      onRequestClose={onClose}
    >
      <StatusBar style="dark" />
      <Pressable
        role="button"
        aria-label="Close enlarged barcode"
        onPress={onClose}
        className="flex-1 justify-center gap-6 bg-barcodeSpace"
      >
        <Text variant="title" color="night" className="px-6 text-center">
          {member.name}
        </Text>
        {warning && <CardWarningBand warning={warning} />}
        <CardBarcode
          cardNumber={member.cardNumber}
          width={width}
          height={BARCODE_HEIGHT}
          fillsWidth
        />
        <View className="mt-4 self-center rounded-full bg-night px-10 py-3">
          <Text weight="semibold" color="onNight">
            Close
          </Text>
        </View>
      </Pressable>
    </Modal>
  );
}
