import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ImportAction } from '@/components/spreadsheets/ImportAction';
import { ImportPreview } from '@/components/spreadsheets/ImportPreview';
import { ImportResult } from '@/components/spreadsheets/ImportResult';
import { ImportStart } from '@/components/spreadsheets/ImportStart';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { View } from '@/components/ui/primitives';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveCompany } from '@/hooks/useActiveCompany';
import { useImport } from '@/hooks/useImport';

export function ImportScreen(): ReactNode {
  const navigation = useNavigation();
  const company = useActiveCompany();
  const flow = useImport(company.id);
  const { fileName, preview, result, choices } = flow;
  const header = { title: 'Import past days', subtitle: company.name };

  if (result)
    return (
      <Sheet key="result" {...header} footer={<Button size="large" label="Done" onPress={() => navigation.goBack()} />}>
        <ImportResult result={result} onSheet={(sheet) => flow.choose({ sheet })} />
      </Sheet>
    );

  const isImporting = flow.progress?.step === 'importing';
  return (
    <Sheet {...header} footer={<ImportAction flow={flow} />}>
      {fileName === undefined ? (
        <ImportStart company={company} />
      ) : (
        <View className="gap-3" style={{ pointerEvents: isImporting ? 'none' : 'auto' }}>
          <RowGroup>
            <LinkRow icon="description" label={fileName} caption="Choose another file" onPress={flow.pick} />
          </RowGroup>
          {preview && <ImportPreview company={company} report={preview} flow={flow} />}
        </View>
      )}
      <DiscardGuard form={{ dirty: Boolean(choices.columns ?? choices.labels), isSubmitting: isImporting }} />
    </Sheet>
  );
}
