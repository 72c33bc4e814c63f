import { ScrollView } from "react-native";
import { DeskControls } from "@/src/components/circulation/desk-controls";
import { DeskMemberCard } from "@/src/components/circulation/desk-member-card";
import { EntryList } from "@/src/components/circulation/entry-list";
import { Screen } from "@/src/components/layout/screen";
import { PhotoCaptureSheet } from "@/src/components/photo/photo-capture-sheet";
import { CameraToggle } from "@/src/components/scanner/camera-toggle";
import { ScanCamera } from "@/src/components/scanner/scan-camera";
import { Button } from "@/src/components/ui/button";
import { FontScaleLimit } from "@/src/components/ui/font-scale-limit";
import { Notice } from "@/src/components/ui/notice";
import { useCardPhoto } from "@/src/hooks/useCardPhoto";
import { useDesk } from "@/src/hooks/useDesk";
import { useIsOnline } from "@/src/hooks/useIsOnline";
import { useScanCameraPreference } from "@/src/hooks/useScanCameraPreference";

export function CirculationScreen() {
  const { state, actions } = useDesk();
  const cardPhoto = useCardPhoto(actions.refreshMember);
  const [isCameraShown] = useScanCameraPreference();
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || cardPhoto.isCapturing;
  const { member } = state;

  return (
    <Screen
      title="Circulation"
      scrollable={false}
      offlineMessage="Books cannot be issued or returned"
      headerActions={<CameraToggle />}
      footer={<DeskControls state={state} actions={actions} disabled={isDisabled} />}
    >
      {/* The height is capped so that the list keeps its share at large text sizes. */}
      <ScrollView
        keyboardShouldPersistTaps="always"
        className={`mb-2 grow-0 ${state.prompt ? "" : "max-h-[60%]"}`}
        contentContainerClassName="gap-2 px-4"
      >
        <FontScaleLimit limit="pinned">
          {isCameraShown && isOnline && (
            <ScanCamera disabled={isDisabled} onScan={actions.addScan} />
          )}
          {member && (
            <DeskMemberCard
              member={member}
              disabled={isDisabled || cardPhoto.isSaving}
              onChangePhoto={() => cardPhoto.startCapture(member.cardNumber)}
            />
          )}
        </FontScaleLimit>
        {cardPhoto.errorMessage ? (
          <Notice tone="danger" message={cardPhoto.errorMessage} onDismiss={cardPhoto.dismissError}>
            <Button
              variant="text"
              label="Retry"
              disabled={isDisabled}
              onPress={cardPhoto.retrySave}
            />
          </Notice>
        ) : null}
      </ScrollView>
      <EntryList state={state} actions={actions} />
      {cardPhoto.isCapturing && (
        <PhotoCaptureSheet
          initialFacing="back"
          onCapture={cardPhoto.savePhoto}
          onClose={cardPhoto.cancelCapture}
        />
      )}
    </Screen>
  );
}
