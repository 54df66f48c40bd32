import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useSession } from '@/core/session';
import { SearchField } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { SearchResults } from './SearchResults';
import { Suggestions } from './Suggestions';

export function SearchScreen(): ReactElement {
  const { catalogue } = useSession();
  const [text, setText] = useState('');
  // Kept out of the route, or the browser's history would store it.
  const [submitted, setSubmitted] = useState<string | null>(null);

  useEffect(() => catalogue.warmUp(), [catalogue]);

  function type(next: string): void {
    setText(next);
    setSubmitted(null);
  }

  function submit(query: string): void {
    if (!query.trim()) return;
    Keyboard.dismiss();
    setText(query);
    setSubmitted(query.trim());
  }

  return (
    <Screen
      title={
        <SearchField
          label="Search YouTube"
          value={text}
          autoFocus
          onChangeText={type}
          onSubmitEditing={() => submit(text)}
        />
      }
    >
      {submitted === null ? (
        <Suggestions text={text.trim()} onChoose={submit} />
      ) : (
        <SearchResults query={submitted} />
      )}
    </Screen>
  );
}
