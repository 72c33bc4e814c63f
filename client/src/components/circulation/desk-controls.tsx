import { View } from "react-native";
import { countEntries, hasPendingWrite, type DeskState } from "@/src/stores/desk-state";
import type { DeskActions } from "@/src/stores/desk-store";
import { formatCount } from "@/src/utils/text";
import { ScanInput } from "../scanner/scan-input";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { SegmentedToggle } from "../ui/segmented-toggle";
import { DeskQuestion } from "./desk-question";
import { ResultTotals } from "./result-totals";

const MODE_OPTIONS = [
  { value: "issue", label: "Issue" },
  { value: "return", label: "Return" },
] as const;

interface DeskControlsProps {
  state: DeskState;
  actions: DeskActions;
  disabled: boolean;
}

/** The question to answer, or else Confirm, or else the totals of the results. */
function NextStep({ state, actions, disabled }: DeskControlsProps) {
  const { mode, entries, prompt } = state;
  if (prompt) return <DeskQuestion prompt={prompt} state={state} actions={actions} />;

  const readyCount = countEntries(entries, "ready");
  if (readyCount > 0) {
    return (
      <Button
        label={`Confirm ${mode} of ${formatCount(readyCount, "book")}`}
        busy={hasPendingWrite(entries)}
        disabled={disabled || countEntries(entries, "unchecked") > 0}
        onPress={actions.confirmEntries}
      />
    );
  }

  return <ResultTotals entries={entries} />;
}

function ListControls({ state, actions, disabled }: DeskControlsProps) {
  const { mode, member, entries } = state;
  const isDisabled = disabled || hasPendingWrite(entries);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className="w-36 grow">
        <SegmentedToggle
          label="Issue or return"
          options={MODE_OPTIONS}
          value={mode}
          disabled={isDisabled}
          onChange={actions.startList}
        />
      </View>
      <Button
        compact
        variant="secondary"
        label={mode === "issue" ? "Next member" : "Clear list"}
        disabled={isDisabled || (!member && entries.length === 0)}
        className="min-w-32 grow"
        onPress={() => actions.startList(mode)}
      />
    </View>
  );
}

export function DeskControls(props: DeskControlsProps) {
  const { mode, member, prompt, notice } = props.state;
  return (
    <>
      {notice && !prompt ? <Notice tone="warning" message={notice} /> : null}
      <NextStep {...props} />
      <ScanInput
        label={mode === "issue" && !member ? "Card number" : "Book barcode"}
        disabled={props.disabled}
        onScan={props.actions.addScan}
      />
      {!prompt && <ListControls {...props} />}
    </>
  );
}
