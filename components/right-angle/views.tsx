import { Summary } from '@/components/calculator/Summary';
import type { DeepViews, ResultViewProps } from '@/components/calculator/views';
import { AfterPaint } from '@/components/ui/AfterPaint';
import { StayAwake } from '@/components/ui/StayAwake';
import { layoutOf } from '@/lib/calculators/right-angle';
import { ROD } from '@/lib/calculators/right-angle/fields';
import { groundSections } from '@/lib/calculators/right-angle/square/answer';

import { ModeChoice, UnitsChoice } from './Choices';
import { SetbackAtB } from './outline/LotFields';
import { OffsetList } from './outline/OffsetList';
import { PierRows } from './outline/PierRows';
import { SideList } from './outline/SideList';
import { SlopeFields, slopeNote } from './outline/SlopeFields';
import { StakeDetails } from './outline/StakeDetails';
import { StakeOutcome } from './outline/StakeOutcome';
import { SectionCard } from './SectionCard';
import { Sketch } from './Sketch';
import { Outcome } from './square/Outcome';
import { ReadingsCard } from './square/ReadingsCard';
import { TripleCard } from './square/TripleCard';
import { WallsOutcome } from './WallsOutcome';

function Answer(props: ResultViewProps) {
  const solved = layoutOf(props.calculation);
  if (!solved) return <Summary calculation={props.calculation} />;
  if (solved.mode === 'outline') return <StakeOutcome {...props} plan={solved} />;
  if (solved.mode === 'walls') return <WallsOutcome walls={solved} stale={props.stale} />;
  return <Outcome {...props} layout={solved} />;
}

function UnderGold(props: ResultViewProps) {
  const answer = <Answer {...props} />;
  return (
    <>
      <StayAwake />
      {/* An outline's plan takes long enough to hold up the gold number. */}
      {'rows' in props.calculation.inputs ? <AfterPaint>{answer}</AfterPaint> : answer}
    </>
  );
}

function Details(props: ResultViewProps) {
  const { calculation, stale } = props;
  const solved = layoutOf(calculation);
  if (!solved || solved.mode === 'walls') return null;
  if (solved.mode === 'outline') return <StakeDetails {...props} plan={solved} />;
  return (
    <>
      {solved.run.length > 0 && <ReadingsCard layout={solved} stale={stale} />}
      {groundSections(solved).map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
      <TripleCard layout={solved} stale={stale} />
    </>
  );
}

export const rightAngleViews: DeepViews = {
  AboveInputs: Sketch,
  editors: {
    mode: ModeChoice,
    sides: SideList,
    rows: PierRows,
    offsets: OffsetList,
    setbackB: SetbackAtB,
    levelLine: SlopeFields,
    units: UnitsChoice,
  },
  foldNotes: { [ROD.fold]: slopeNote },
  UnderGold,
  Details,
  drawsSections: true,
};
