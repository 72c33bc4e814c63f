import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { DeskPrompt, DeskState } from "@/src/stores/desk-state";
import type { DeskActions } from "@/src/stores/desk-store";
import { describeSwitch } from "@/src/utils/desk-text";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

interface QuestionCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

function QuestionCard({ title, message, children }: QuestionCardProps) {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View className="gap-3 rounded-2xl border-2 border-lampInk bg-lampWash p-3">
      <View accessible role="alert" className="gap-1">
        <View className="flex-row items-center gap-2">
          <Icon name="warning" size={24} color="lampInk" />
          <Text variant="heading" className="flex-1">
            {title}
          </Text>
        </View>
        <Text variant="detail" numberOfLines={6}>
          {message}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}

interface DeskQuestionProps {
  prompt: DeskPrompt;
  state: DeskState;
  actions: DeskActions;
}

/** Not a modal: that would take the focus, and a scanner's next Enter would press a button. */
export function DeskQuestion({ prompt, state, actions }: DeskQuestionProps) {
  if (prompt.kind === "cardOrBook") {
    const { member, item } = prompt;
    return (
      <QuestionCard
        title="Card or book?"
        message={`${item.barcode} is the card of ${member.name} and the barcode of “${item.title}”.`}
      >
        <Button
          compact
          icon="id-card-outline"
          label="Card"
          className="grow"
          onPress={() => actions.answerCardOrBook("card")}
        />
        <Button
          compact
          icon="book-outline"
          label="Book"
          className="grow"
          onPress={() => actions.answerCardOrBook("book")}
        />
      </QuestionCard>
    );
  }

  const { title, message, acceptLabel, isDestructive } = describeSwitch(state, prompt.target);
  return (
    <QuestionCard title={title} message={message}>
      <Button
        compact
        variant={isDestructive ? "primary" : "secondary"}
        label="Go back"
        className="grow"
        onPress={() => actions.answerSwitch(false)}
      />
      <Button
        compact
        variant={isDestructive ? "danger" : "primary"}
        label={acceptLabel}
        className="grow"
        onPress={() => actions.answerSwitch(true)}
      />
    </QuestionCard>
  );
}
