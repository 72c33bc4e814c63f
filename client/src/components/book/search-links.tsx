import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Icon } from "../ui/icon";
import { ListRow } from "../ui/list-row";
import { RowCard } from "../ui/row-card";
import { SectionHeading } from "../ui/section-heading";

interface SearchLinksProps {
  title: string;
  filterName: "author" | "subject";
  values: string[];
}

/** Each row searches with its text as the named filter. A chip would cut a long heading short. */
export function SearchLinks({ title, filterName, values }: SearchLinksProps) {
  const navigation = useNavigation();
  if (values.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeading title={title} />
      <RowCard>
        {values.map((value) => (
          <ListRow
            key={value}
            leading={<Icon name="search" color="brand" />}
            title={value}
            onPress={() => navigation.navigate("Search", { [filterName]: value })}
          />
        ))}
      </RowCard>
    </View>
  );
}
