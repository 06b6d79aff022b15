import { useState } from 'react';
import { LIMITS } from '../../api/generated/limits';
import {
  Button,
  FieldMessage,
  FormSheet,
  SelectionRow,
  TextField,
  useSheetDiscardGuard,
} from '../../components';
import MemberList, {
  isLongMemberList,
} from '../../components/organization/MemberList';
import { getMemberRowProps } from '../../components/organization/memberRowProps';
import { TEXT } from '../../constant/text';
import type { Member } from '../../domain/records';

const text = TEXT.messages.newThread;
const { memberIds: memberLimit, title: titleLimit } = LIMITS.ThreadCreate;

interface NewThreadFormProps {
  colleagues: Member[];
  onStart(colleagueIds: string[], title: string): void;
}

interface NewThreadSheetProps extends NewThreadFormProps {
  isOpen: boolean;
  onClose(): void;
}

function validateSelection(count: number): string | null {
  if (count === 0) {
    return text.noneSelected;
  }
  return count < memberLimit.maxItems
    ? null
    : text.formatTooMany(memberLimit.maxItems);
}

function NewThreadForm({ colleagues, onStart }: NewThreadFormProps) {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [title, setTitle] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const selectionError = validateSelection(selectedIds.length);
  const titleError =
    title.trim().length > titleLimit.maxLength
      ? TEXT.common.errors.formatTooLong(titleLimit.maxLength)
      : undefined;
  // Under a short list, a field that appeared later would move the rows. A long list needs the room.
  const hasTitleField = isLongMemberList(colleagues)
    ? selectedIds.length > 1 || title !== ''
    : colleagues.length > 1;
  useSheetDiscardGuard(title !== '');

  function submitForm() {
    setIsSubmitted(true);
    if (!selectionError && !titleError) {
      onStart(selectedIds, title);
    }
  }

  return (
    <>
      <MemberList
        members={colleagues}
        renderRow={member => (
          <SelectionRow
            {...getMemberRowProps(member)}
            kind="checkbox"
            isSelected={selectedIds.includes(member.userId)}
            onChange={isSelected =>
              setSelectedIds(ids =>
                isSelected
                  ? [...ids, member.userId]
                  : ids.filter(id => id !== member.userId),
              )
            }
          />
        )}
      />
      {hasTitleField && (
        <TextField
          label={text.groupName}
          isOptional
          value={title}
          onChangeText={setTitle}
          error={titleError}
          returnKeyType="done"
        />
      )}
      {isSubmitted && selectionError && (
        <FieldMessage message={selectionError} />
      )}
      <Button
        label={text.formatStart(selectedIds.length)}
        onPress={submitForm}
      />
    </>
  );
}

export default function NewThreadSheet({
  isOpen,
  onClose,
  ...formProps
}: NewThreadSheetProps) {
  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      title={text.title}
      subtitle={text.hint}
      isFullHeight={isLongMemberList(formProps.colleagues)}
    >
      <NewThreadForm {...formProps} />
    </FormSheet>
  );
}
