import type { Member } from "@lamplight/contracts";
import { useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";
import { SCREEN_GUTTER, SHADOWS } from "@/src/constants/tokens";
import { useToday } from "@/src/hooks/useToday";
import { getCardWarning } from "@/src/utils/card-status";
import { CardBarcode } from "./card-barcode";
import { CardFace } from "./card-face";
import { CardWarningBand } from "./card-warning-band";
import { FullWidthBarcode } from "./full-width-barcode";

const MAX_CARD_WIDTH = 440;
const BARCODE_HEIGHT = 88;

export function MemberCard({ member, photoUri }: { member: Member; photoUri: string | undefined }) {
  // The width comes from the window and not from onLayout, which would delay the barcode a frame.
  const width = Math.min(useWindowDimensions().width - 2 * SCREEN_GUTTER, MAX_CARD_WIDTH);
  const warning = getCardWarning(member, useToday());
  const [isEnlarged, setIsEnlarged] = useState(false);

  return (
    <View style={[SHADOWS.raised, { width }]} className="self-center rounded-3xl">
      <View className="overflow-hidden rounded-t-3xl border-x border-t border-night bg-night dark:border-outline">
        <CardFace member={member} photoUri={photoUri} width={width} />
      </View>
      {warning ? <CardWarningBand warning={warning} /> : <View className="h-1 bg-lamp" />}
      <Pressable
        role="button"
        aria-label={`Card number ${member.cardNumber}. Enlarge barcode`}
        onPress={() => setIsEnlarged(true)}
        className="rounded-b-3xl bg-barcodeSpace pb-3 pt-5 active:opacity-80"
      >
        <CardBarcode cardNumber={member.cardNumber} width={width} height={BARCODE_HEIGHT} />
      </Pressable>
      {isEnlarged && (
        <FullWidthBarcode member={member} warning={warning} onClose={() => setIsEnlarged(false)} />
      )}
    </View>
  );
}
