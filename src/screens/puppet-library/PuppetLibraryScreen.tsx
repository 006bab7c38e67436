import { useState } from 'react';
import type { PuppetFilter } from './components/PuppetFilterBar';
import { CatalogSection } from './sections/CatalogSection';
import { MyCharactersSection } from './sections/MyCharactersSection';

export function PuppetLibraryScreen(): React.JSX.Element {
  const [filter, setFilter] = useState<PuppetFilter>('all');
  const Section = filter === 'mine' ? MyCharactersSection : CatalogSection;
  return <Section filter={filter} onFilterChange={setFilter} />;
}
