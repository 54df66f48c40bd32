import Check from 'lucide-react-native/icons/check';
import { nameProblem, type NamedKind } from '@/domain/library-names';
import { askForText } from '@/ui/dialogs';
import { Icon } from '@/ui/Icon';
import { openOverlay } from '@/ui/Overlay';
import { Row } from '@/ui/Row';

export function askForName(
  verb: 'Create' | 'Rename',
  kind: NamedKind,
  initial?: string,
): Promise<string | undefined> {
  return askForText({
    title: `${verb === 'Create' ? 'New' : verb} ${kind}`,
    label: 'Name',
    confirmLabel: verb,
    initial,
    check: (name) => nameProblem(kind, name),
  });
}

/** Asks for one of a few orders, with a mark on the one in use. */
export function askForOrder<Value extends string>(
  labels: Partial<Record<Value, string>>,
  current: Value,
): Promise<Value | undefined> {
  return openOverlay<Value>({
    title: 'Sort by',
    render: (close) =>
      (Object.entries(labels) as [Value, string][]).map(([value, label]) => (
        <Row
          key={value}
          role="radio"
          aria-checked={value === current}
          title={label}
          accessory={value === current && <Icon glyph={Check} tone="accentText" />}
          onPress={() => close(value)}
        />
      )),
  });
}
