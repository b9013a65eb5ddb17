const Unbuilt = (): null => null;

export const teamScreens = { Team: { screen: Unbuilt, linking: 'app/team' } };
