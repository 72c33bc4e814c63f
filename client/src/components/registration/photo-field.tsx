import { useState } from "react";
import { Keyboard, View } from "react-native";
import { toJpegUri } from "@/src/utils/photo-uri";
import { PhotoCaptureSheet } from "../photo/photo-capture-sheet";
import { Avatar } from "../ui/avatar";
import { Card } from "../ui/card";
import { FieldError } from "../ui/field-error";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface PhotoFieldProps {
  /** A base64 JPEG. */
  photo: string | undefined;
  error: string | undefined;
  onChange(photo: string): void;
}

export function PhotoField({ photo, error, onChange }: PhotoFieldProps) {
  const [isCapturing, setIsCapturing] = useState(false);
  const label = photo ? "Retake photo" : "Add photo";

  function openCamera() {
    Keyboard.dismiss();
    setIsCapturing(true);
  }

  function acceptPhoto(capturedPhoto: string) {
    setIsCapturing(false);
    onChange(capturedPhoto);
  }

  return (
    <View className="gap-1.5">
      <Card aria-label={label} onPress={openCamera} className="flex-row items-center gap-4">
        {photo ? (
          <Avatar name="you" photoUri={toJpegUri(photo)} size={96} />
        ) : (
          <View className="h-24 w-24 items-center justify-center rounded-full bg-brandWash">
            <Icon name="camera-outline" size={32} color="brand" />
          </View>
        )}
        <View className="flex-1">
          <Text weight="semibold" color="brand">
            {label}
          </Text>
          <Text variant="detail" color="inkSoft">
            It goes on your library card.
          </Text>
        </View>
      </Card>
      <FieldError message={error} />
      {isCapturing && (
        <PhotoCaptureSheet
          initialFacing="front"
          onCapture={acceptPhoto}
          onClose={() => setIsCapturing(false)}
        />
      )}
    </View>
  );
}
