import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Chip } from "../ui/chip";
import { SectionHeading } from "../ui/section-heading";

interface SearchLinksProps {
  title: string;
  filterName: "author" | "subject";
  values: string[];
}

/** Chips that each start a search, with their text as the named filter. */
export function SearchLinks({ title, filterName, values }: SearchLinksProps) {
  const navigation = useNavigation();
  if (values.length === 0) return null;
  return (
    <View>
      <SectionHeading title={title} />
      <View className="flex-row flex-wrap gap-x-2">
        {values.map((value) => (
          <Chip
            key={value}
            icon="search"
            label={value}
            onPress={() => navigation.navigate("Search", { [filterName]: value })}
          />
        ))}
      </View>
    </View>
  );
}
