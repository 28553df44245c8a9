import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors, contentColumn, spacing } from '../../components/theme';
import { getModel } from '../../modules/catalog/catalog';
import { useLocalization } from '../../modules/localization/useLocalization';
import { GestureHint } from './viewer/GestureHint';
import { ModelFacts } from './viewer/ModelFacts';
import { ModelStage } from './viewer/ModelStage';
import { NoGaugeNote } from './viewer/NoGaugeNote';
import { PartList } from './viewer/PartList';
import { PartSheet } from './viewer/PartSheet';
import { useViewer } from './viewer/useViewer';
import { ViewerActions } from './viewer/ViewerActions';
import { createViewerModel } from './viewer/viewerModel';

function Viewer({ model, navigation }) {
  const { t, localize } = useLocalization();
  const viewerModel = useMemo(() => createViewerModel(model), [model]);
  const { stage, layout, selectedPart, isExploded, selectPart, clearSelection, toggleExploded } =
    useViewer(viewerModel);
  const { parts } = viewerModel;
  const hasGauge = parts.some((part) => part.id === 'gauge');

  // Agent Detail links back here. `pop` returns to one that is already in the stack.
  const openAgentDetail = () => navigation.navigate('AgentDetail', { agentId: model.agentId }, { pop: true });
  const openProcedure = () => navigation.navigate('Procedure', { agentId: model.agentId });

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title={localize(model.name)}
        trailing={<IconButton icon="info" label={t('equipment.viewer.aboutAgent')} onPress={openAgentDetail} />}
      />
      <ModelFacts model={model} />
      <View testID="viewer-workspace" style={styles.workspace} onLayout={layout.measureWorkspace}>
        <ModelStage
          label={localize(model.name)}
          viewerModel={viewerModel}
          stage={stage}
          selectedPart={selectedPart}
          isExploded={isExploded}
          onSelectPart={selectPart}
          onTapBackground={clearSelection}
        />
        {!hasGauge && !selectedPart && <NoGaugeNote />}
        <View style={[styles.controls, selectedPart && styles.hidden]} onLayout={layout.measureControls}>
          <GestureHint />
          <PartList parts={parts} onSelect={selectPart} />
        </View>
        {selectedPart && (
          <PartSheet
            parts={parts}
            part={selectedPart}
            height={layout.sheetHeight}
            onSelect={selectPart}
            onClose={clearSelection}
          />
        )}
      </View>
      <ViewerActions
        isExploded={isExploded}
        isSheetOpen={selectedPart !== null}
        onToggleExploded={toggleExploded}
        onOpenProcedure={openProcedure}
      />
    </View>
  );
}

/** The route can return with another `modelId`; the key then resets the rotation, the zoom and the selection. */
export function ViewerScreen({ route, navigation }) {
  const model = getModel(route.params.modelId);
  return <Viewer key={model.id} model={model} navigation={navigation} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  workspace: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  controls: { ...contentColumn, gap: spacing.sm, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
