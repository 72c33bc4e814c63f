import { View } from "react-native";
import { Text } from "../ui/text";

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepHeadingProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  description: string;
}

export function StepHeading({ stepNumber, title, description }: StepHeadingProps) {
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2 pb-1">
        {STEP_NUMBERS.map((barNumber) => (
          <View
            key={barNumber}
            className={`h-1 flex-1 rounded-full ${barNumber <= stepNumber ? "bg-brand" : "bg-divider"}`}
          />
        ))}
        <Text variant="caption" color="inkSoft" tabular>
          Step {stepNumber} of {STEP_NUMBERS.length}
        </Text>
      </View>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="detail" color="inkSoft">
        {description}
      </Text>
    </View>
  );
}
