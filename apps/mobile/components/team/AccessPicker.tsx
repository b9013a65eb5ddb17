import { ROLE_LABELS, type MemberRole, type Role } from '@insights/domain/roles';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { classes } from '@/components/ui/classes';
import { View } from '@/components/ui/primitives';
import { Text } from '@/components/ui/Text';
import { FILLS } from '@/components/ui/tones';
import { Touchable } from '@/components/ui/Touchable';

const LEVELS = [null, 'view', 'entry'] as const;

const labelOf = (role: Role | null): string => (role ? ROLE_LABELS[role] : 'No access');

interface AccessPickerProps {
  companyName: string;
  saved: Role | null;
  /** Undefined until the owner picks. */
  picked: Role | null | undefined;
  onPick: (role: MemberRole | null) => void;
}

/** A member's role in one company, with all three choices in view. */
export function AccessPicker({ companyName, saved, picked = saved, onPick }: AccessPickerProps): ReactNode {
  return (
    <View className="gap-2 p-3">
      <View className="min-h-6 flex-row items-center gap-2 px-1">
        <Text variant="label" className="flex-1 font-semibold">
          {companyName}
        </Text>
        {picked !== saved && <Badge tone="warning" label={saved ? `Was ${labelOf(saved)}` : 'New'} />}
      </View>
      <View role="radiogroup" aria-label={companyName} className="flex-row rounded-xl bg-quiet p-0.5">
        {LEVELS.map((level) => (
          <Touchable
            key={labelOf(level)}
            role="radio"
            label={`${labelOf(level)}, ${companyName}`}
            aria-checked={level === picked}
            onPress={() => onPick(level)}
            className={classes(
              'min-h-11 flex-1 items-center justify-center rounded-[10px] px-1',
              level === picked && FILLS[level ? 'brand' : 'neutral'],
            )}
          >
            <Text variant="label" className={classes('text-center', level === picked && 'font-bold text-on-fill')}>
              {labelOf(level)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
