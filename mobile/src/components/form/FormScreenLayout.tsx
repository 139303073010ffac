import type { ReactElement, ReactNode } from 'react';

import type { ScreenFrameOptions } from '../layout/ScreenFrame';
import type { ScreenHeadingProps } from '../layout/ScreenHeading';
import { ScreenLayout } from '../layout/ScreenLayout';
import { FieldFrameRegistryContext } from './FieldFrameRegistry';
import { FormProvider } from './FormProvider';
import { SubmitControls, type SubmitControlsProps } from './SubmitControls';
import { useScrollToError } from './useScrollToError';

type Props<Values> = ScreenHeadingProps &
  ScreenFrameOptions &
  SubmitControlsProps<Values> & { children: ReactNode };

/** A screen of fields, with `footer`, the form's error and the submit button fixed at the bottom. */
export function FormScreenLayout<Values>({
  form,
  submitLabel,
  isSubmitDisabled,
  recoveryAction,
  footer,
  children,
  ...layoutProps
}: Props<Values>): ReactElement {
  const { fieldFrames, ...scrollRefs } = useScrollToError(form);

  return (
    <FormProvider form={form}>
      <ScreenLayout
        {...layoutProps}
        {...scrollRefs}
        footer={
          <>
            {footer}
            <SubmitControls
              form={form}
              submitLabel={submitLabel}
              isSubmitDisabled={isSubmitDisabled}
              recoveryAction={recoveryAction}
            />
          </>
        }
      >
        <FieldFrameRegistryContext value={fieldFrames}>{children}</FieldFrameRegistryContext>
      </ScreenLayout>
    </FormProvider>
  );
}
