import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { TEXT } from '../../constant/text';
import { parseIcdCode, type BillingCode } from '../../domain/billingCodes';
import { foldText, parseSearchTerms } from '../../domain/search';
import { spacing } from '../../utils/theme';
import Banner from '../Banner';
import EmptyState from '../EmptyState';
import Icon from '../Icon';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import HighlightedText from '../patients/HighlightedText';
import SearchField from '../SearchField';
import SectionHeader from '../SectionHeader';
import { useIcdSearch } from './useIcdSearch';
import { useRecentCodes } from './useRecentCodes';

const MAX_RECENT_ROW_COUNT = 20;

interface IcdCodeChooserProps {
  onChoose(code: BillingCode): void;
}

export default function IcdCodeChooser({ onChoose }: IcdCodeChooserProps) {
  const text = TEXT.billing.icd;
  const [searchText, setSearchText] = useState('');
  const { status, codes, retrySearch } = useIcdSearch(searchText);
  const terms = parseSearchTerms(searchText);
  const recentCodes = useRecentCodes('icd')
    .filter(({ code, description }) =>
      terms.every(term => foldText(`${code} ${description}`).includes(term)),
    )
    .slice(0, MAX_RECENT_ROW_COUNT);
  const isRecent = (code: string) =>
    recentCodes.some(recent => recent.code === code);
  const foundCodes = codes.filter(({ code }) => !isRecent(code));
  const typedCode = status === 'unavailable' && parseIcdCode(searchText);
  const isEmpty = recentCodes.length + foundCodes.length === 0;

  function renderCodes(title: string, billingCodes: BillingCode[]) {
    return (
      billingCodes.length > 0 && (
        <>
          <SectionHeader title={title} />
          <ListGroup>
            {billingCodes.map(billingCode => (
              <ListRow
                key={billingCode.code}
                title={
                  <HighlightedText text={billingCode.code} terms={terms} />
                }
                subtitle={
                  billingCode.description && (
                    <HighlightedText
                      text={billingCode.description}
                      terms={terms}
                    />
                  )
                }
                trailing={<Icon source={Plus} color="primary" />}
                onPress={() => onChoose(billingCode)}
              />
            ))}
          </ListGroup>
        </>
      )
    );
  }

  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={text.searchPlaceholder}
        autoFocus
      />
      {isEmpty && status === 'success' ? (
        terms.length > 0 ? (
          <EmptyState icon={SearchX} {...text.noMatches} />
        ) : (
          <EmptyState icon={Search} {...text.prompt} />
        )
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.results}
        >
          {status === 'unavailable' && (
            <Banner
              tone="primary"
              icon={CloudOff}
              {...text.unavailable}
              links={
                retrySearch && [
                  { label: TEXT.common.tryAgain, onPress: retrySearch },
                ]
              }
            />
          )}
          {typedCode && !isRecent(typedCode) && (
            <ListGroup>
              <ListRow
                title={typedCode}
                subtitle={text.unchecked}
                trailing={<Icon source={Plus} color="primary" />}
                onPress={() => onChoose({ code: typedCode, description: '' })}
              />
            </ListGroup>
          )}
          {renderCodes(TEXT.billing.recent, recentCodes)}
          {renderCodes(text.results, foundCodes)}
          {status === 'loading' && (
            <ActivityIndicator aria-label={TEXT.common.loading} />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.sm } });
