export const onboardingStates = {
  async notice(app) {
    await app.open({ settings: { safetyAcknowledgedAt: null } });
    await app.getControl(app.t('onboarding.acknowledge')).waitFor();
  },
};
