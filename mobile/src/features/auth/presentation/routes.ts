export type SignInRoutes = {Welcome: undefined; Code: {identifier: string}};
