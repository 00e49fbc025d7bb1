import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ownPostingsSource } from '@/api/postings';
import { PostingState, PostingSummary } from '@/components/postings/PostingSummary';
import { Blank } from '@/components/ui/Blank';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { usePaged } from '@/hooks/useLive';
import { useMember } from '@/hooks/useMember';
import { t } from '@/i18n';

export function PostingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { user } = useMember();
  const postings = usePaged((max) => ownPostingsSource(user.id, max));
  const create = (): void => navigation.navigate('NewPosting');
  return (
    <Screen
      title={t('postings.postings')}
      actions={<IconButton look="solid" icon="add" label={t('postings.newPosting')} onPress={create} />}
    >
      <List
        live={postings}
        empty={
          <Blank
            icon="briefcase-outline"
            title={t('postings.noPostings')}
            body={t('postings.noPostingsBody')}
            action={{ label: t('postings.postFirst'), onPress: create }}
          />
        }
      >
        {(posting) => (
          <Card onPress={() => navigation.navigate('Posting', { postingId: posting.id })}>
            <PostingSummary posting={posting} />
            <PostingState posting={posting} />
          </Card>
        )}
      </List>
    </Screen>
  );
}
