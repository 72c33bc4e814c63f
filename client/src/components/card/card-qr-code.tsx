import { View } from "react-native";
import QRCode from "react-qr-code";
import { PALETTES } from "@/src/constants/tokens";

const { barcodeBar, barcodeSpace } = PALETTES.light;
const MIN_SIZE = 140;

/** For a card number that is too long for a linear barcode, or has non-ASCII characters. */
export function CardQrCode({ cardNumber, height }: { cardNumber: string; height: number }) {
  return (
    <View className="pb-3 pt-1">
      <QRCode
        value={cardNumber}
        size={Math.max(height, MIN_SIZE)}
        level="M"
        fgColor={barcodeBar}
        bgColor={barcodeSpace}
      />
    </View>
  );
}
