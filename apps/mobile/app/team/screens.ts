import { createElement, type ReactElement } from 'react';
import { OwnersOnly } from '@/components/team/OwnersOnly';
import { SHEET } from '../screen-options';
import { AccessLogScreen } from './AccessLogScreen';
import { InviteScreen } from './InviteScreen';
import { MemberScreen } from './MemberScreen';
import { TeamScreen } from './TeamScreen';

const layout = ({ children }: { children: ReactElement }): ReactElement => createElement(OwnersOnly, null, children);

export const teamScreens = {
  Team: { screen: TeamScreen, linking: 'app/team', layout },
  Invite: { screen: InviteScreen, linking: 'app/invite', options: SHEET, layout },
  Member: { screen: MemberScreen, linking: 'app/member/:userId', options: SHEET, layout },
  AccessLog: { screen: AccessLogScreen, linking: 'app/access-log', layout },
};
