import { useMemo } from "react";
import { PixelRatio, View } from "react-native";
import Barcode from "react-native-barcode-svg";
import { PALETTES } from "@/src/constants/tokens";
import { useLibraryProfile } from "@/src/hooks/useSession";
import { getModuleWidth, selectLinearBarcode } from "@/src/utils/card-barcode";
import { Text } from "../ui/text";
import { CardQrCode } from "./card-qr-code";

const { barcodeBar, barcodeSpace } = PALETTES.light;
/** The longest card number that fits one line of the largest text on a 320 px screen. */
const MAX_LARGE_NUMBER_LENGTH = 12;

interface CardBarcodeProps {
  cardNumber: string;
  /** The white width that the bars and their quiet zones may fill. */
  width: number;
  height: number;
  /** Uses all of `width`, even if a bar is then not a whole number of device pixels. */
  fillsWidth?: boolean;
}

export function CardBarcode({ cardNumber, width, height, fillsWidth = false }: CardBarcodeProps) {
  const { barcodeSymbology } = useLibraryProfile();
  const barcode = useMemo(
    () => selectLinearBarcode(cardNumber, barcodeSymbology),
    [cardNumber, barcodeSymbology]
  );

  return (
    <View className="items-center gap-2">
      <View accessible role="img" aria-label={`Barcode of card ${cardNumber}`}>
        {barcode ? (
          // Every prop is passed, because React 19 ignores this component's defaultProps.
          <Barcode
            value={cardNumber}
            format={barcode.format}
            singleBarWidth={
              fillsWidth
                ? width / barcode.moduleCount
                : getModuleWidth(barcode.moduleCount, width, PixelRatio.get())
            }
            height={height}
            lineColor={barcodeBar}
            backgroundColor={barcodeSpace}
          />
        ) : (
          <CardQrCode cardNumber={cardNumber} height={height} />
        )}
      </View>
      <Text
        variant={cardNumber.length > MAX_LARGE_NUMBER_LENGTH ? "heading" : "display"}
        color="barcodeBar"
        tabular
        maxFontSizeMultiplier={1.2}
        className="px-3 text-center tracking-[2px]"
      >
        {cardNumber}
      </Text>
    </View>
  );
}
