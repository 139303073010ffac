import type { Post } from '@atiya/core/schemas/post';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { AppDialog } from '@/components/AppDialog';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Touchable } from '@/components/Touchable';
import { deleteIfPresent } from '@/features/community/deleteIfPresent';
import { useReportAction } from '@/features/reports/useReportAction';
import { useApiMutation } from '@/hooks/useApiMutation';
import { requestConfirmation } from '@/state/confirmationStore';
import { useMember } from '@/state/sessionStore';
import { showToast } from '@/state/toastStore';

import { DISCUSSIONS_KEY } from './threadQueries';
import { useBlockAction } from './useBlockAction';

const POST_TYPES = {
  thread: {
    label: 'Thread',
    path: '/threads',
    deleteMessage: 'This cannot be undone. Replies from other members stay, under “Deleted post”.',
  },
  reply: { label: 'Reply', path: '/replies', deleteMessage: 'This cannot be undone.' },
} as const;

export type PostMenuProps = {
  post: Post;
  postType: keyof typeof POST_TYPES;
  onEdit: () => void;
  /** Called once the post is deleted or its author is blocked. */
  onRemoved?: () => void;
};

type Props = PostMenuProps & { authorId: string };

export function PostMenu({ post, postType, authorId, onEdit, onRemoved }: Props): ReactElement {
  const { label, path, deleteMessage } = POST_TYPES[postType];
  const [isOpen, setIsOpen] = useState(false);
  const isOwnPost = useMember()?.id === authorId;
  const confirmReport = useReportAction();
  const confirmBlock = useBlockAction();
  const deleteMutation = useApiMutation(
    (postId: string) => deleteIfPresent(`${path}/${postId}`),
    [DISCUSSIONS_KEY],
  );

  function finishDeletion(): void {
    showToast(`${label} deleted`);
    onRemoved?.();
  }

  function confirmDelete(): void {
    requestConfirmation({
      title: `Delete this ${postType}?`,
      message: deleteMessage,
      confirmLabel: 'Delete',
      onConfirm: () => deleteMutation.run(post.id, finishDeletion),
    });
  }

  function closeMenu(): void {
    setIsOpen(false);
  }

  function createMenuHandler(action: () => void): () => void {
    return () => {
      closeMenu();
      action();
    };
  }

  return (
    <>
      <Touchable
        aria-label={`Options for ${postType} by ${post.authorName}`}
        disabled={deleteMutation.isPending}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <Icon name="ellipsis-horizontal" />
      </Touchable>
      {isOpen && (
        <AppDialog
          title={isOwnPost ? `Your ${postType}` : `${label} by ${post.authorName}`}
          onDismiss={closeMenu}
        >
          {isOwnPost ? (
            <RowGroup>
              <ListRow icon="create-outline" title="Edit" onPress={createMenuHandler(onEdit)} />
              <ListRow
                icon="trash-outline"
                title={`Delete ${postType}`}
                onPress={createMenuHandler(confirmDelete)}
              />
            </RowGroup>
          ) : (
            <RowGroup>
              <ListRow
                icon="flag-outline"
                title={`Report ${postType}`}
                onPress={createMenuHandler(() =>
                  confirmReport({ targetType: postType, targetId: post.id }),
                )}
              />
              <ListRow
                icon="person-remove-outline"
                title="Block member"
                onPress={createMenuHandler(() =>
                  confirmBlock({
                    memberId: authorId,
                    memberName: post.authorName,
                    onBlocked: onRemoved,
                  }),
                )}
              />
            </RowGroup>
          )}
          <Button label="Cancel" variant="outlined" onPress={closeMenu} />
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'flex-end', justifyContent: 'center' },
});
