import type { Biblio } from "@lamplight/contracts";
import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { Card } from "../ui/card";
import { Fact } from "../ui/fact";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { AvailabilityBadge } from "./availability-badge";

function AuthorLink({ author }: { author: string }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      aria-label={`Search for books by ${author}`}
      onPress={() => navigation.navigate("Search", { author })}
      className="-mb-2 min-h-12 max-w-full flex-row items-center gap-1.5 self-start py-2 active:opacity-60"
    >
      <Text weight="medium" color="brand" className="shrink underline">
        {author}
      </Text>
      <Icon name="search" size={16} color="brand" />
    </Pressable>
  );
}

function CallNumber({ callNumber, location }: { callNumber: string; location?: string }) {
  return (
    <View accessible className="rounded-xl bg-night px-4 py-3">
      <Text variant="caption" color="lamp">
        Call number
      </Text>
      <Text variant="display" color="onNight" tabular selectable>
        {callNumber}
      </Text>
      {location ? (
        <Text variant="detail" color="onNightSoft">
          {location}
        </Text>
      ) : null}
    </View>
  );
}

interface BookSummaryProps {
  book: Biblio;
  showsAvailability: boolean;
}

export function BookSummary({ book, showsAvailability }: BookSummaryProps) {
  const { callNumber } = book;
  const shelvedCopy = book.items.find((item) => item.callNumber === callNumber);
  const facts = {
    Year: book.year?.toString(),
    Edition: book.edition,
    Publisher: book.publisher,
    ISBN: book.isbn,
  };
  const knownFacts = Object.entries(facts).flatMap(([label, value]) =>
    value ? { label, value } : []
  );

  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" variant="title" selectable>
          {book.title}
        </Text>
        {book.originalTitle ? (
          <Text color="inkSoft" selectable>
            {book.originalTitle}
          </Text>
        ) : null}
        {book.author ? <AuthorLink author={book.author} /> : null}
      </View>
      {showsAvailability && <AvailabilityBadge availability={book} />}
      {callNumber ? <CallNumber callNumber={callNumber} location={shelvedCopy?.location} /> : null}
      {knownFacts.length > 0 && (
        <View className="flex-row flex-wrap gap-x-6 gap-y-2">
          {knownFacts.map(({ label, value }) => (
            <Fact key={label} label={label} value={value} className="max-w-full" />
          ))}
        </View>
      )}
    </Card>
  );
}
