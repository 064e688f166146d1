import { cleanLine } from '@hereabouts/contracts';
import { Screen } from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../core/services/hooks';
import { LocationGate } from '../location/LocationGate';
import { useLocation } from '../location/useLocation';
import { Answers } from '../search/place/Answers';
import { Topics } from '../search/place/Topics';
import { usePlaceAnswers } from '../search/queries';
import { Results } from '../search/Results';
import { SearchHeader } from '../search/SearchHeader';

export function AskPlaceScreen(): ReactElement {
  const { t } = useTranslation('search');
  const [typed, setTyped] = useState('');
  const question = cleanLine(typed);
  const asked = useDebounced(question);
  const location = useLocation();
  const position = location.state.kind === 'fix' ? location.state : null;
  const query = usePlaceAnswers(position, asked);

  function body(): ReactNode {
    if (asked === '') return <Topics onPick={setTyped} />;
    if (!position && (!query.data || query.isPlaceholderData))
      return <LocationGate location={location}>{() => null}</LocationGate>;
    return (
      <Results query={query} rows="card">
        {found => <Answers key={asked} question={question} found={found} />}
      </Results>
    );
  }

  return (
    <Screen
      header={<SearchHeader label={t('place.label')} value={typed} onChangeText={setTyped} />}
    >
      {body()}
    </Screen>
  );
}
