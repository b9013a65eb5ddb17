import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Bottom padding that lets a list's last row scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE = 96;

interface AddButtonProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function AddButton({ icon = 'add', ...props }: AddButtonProps): ReactNode {
  return (
    <Touchable
      className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-brand shadow-lg"
      {...props}
    >
      <Icon name={icon} size={28} colour="onFill" />
    </Touchable>
  );
}
