import type { ReactNode } from 'react';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import type { Tone } from '@/components/ui/tones';
import { useUser } from '@/hooks/useUser';
import { newsItems, type NewsItem, type NewsKind } from '@/lib/team/access-news';
import { roleWords } from '@/lib/team/team-wording';
import { dismissNews, useAccessNews } from '@/store/access-news';

const LOOKS: Record<NewsKind, { tone: Tone; icon: IconName }> = {
  shared: { tone: 'good', icon: 'group-add' },
  changed: { tone: 'brand', icon: 'manage-accounts' },
  ended: { tone: 'warning', icon: 'lock-outline' },
};

function meaningOf({ kind, role }: NewsItem): string {
  if (kind === 'ended') return 'The figures kept on this phone were erased.';
  return `You can ${roleWords(role).can.join('; ')}.`;
}

/** Tells a member what was shared with them, changed or taken away, until they dismiss it. */
export function AccessNews(): ReactNode {
  const user = useUser();
  const known = useAccessNews((state) => state.byUser[user.id]);
  return newsItems(known ?? []).map((item) => (
    <Notice
      key={item.companyIds[0]}
      {...LOOKS[item.kind]}
      title={item.title}
      message={meaningOf(item)}
      action={{ label: 'Got it', onPress: () => dismissNews(user.id, item.companyIds) }}
    />
  ));
}
