import Search from 'lucide-react-native/icons/search';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import useSWR from 'swr';
import { useSession } from '@/core/session';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';

const TYPING_PAUSE_MS = 150;

function useSuggestions(text: string): string[] {
  const { catalogue } = useSession();
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const key = settled && catalogue.capabilities.suggestions ? ['suggestions', settled] : null;
  // A failure shows nothing here: the search itself will report it.
  return useSWR(key, () => catalogue.suggest(settled), { keepPreviousData: true }).data ?? [];
}

export function Suggestions({
  text,
  onChoose,
}: {
  text: string;
  onChoose(query: string): void;
}): ReactElement {
  const suggestions = useSuggestions(text);
  if (!text)
    return (
      <EmptyState
        icon={Search}
        title="Find something to play"
        hint="Songs, podcasts and audiobooks."
      />
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {suggestions.map((suggestion) => (
        <Row
          key={suggestion}
          title={suggestion}
          icon={Search}
          lines={1}
          onPress={() => onChoose(suggestion)}
        />
      ))}
    </ScrollView>
  );
}
