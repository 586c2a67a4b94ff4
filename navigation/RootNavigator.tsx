import React from 'react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {pausedWhileHidden} from './PausedWhileHidden';
import type {StackRoutes} from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const RootNavigator = () => (
  <Stack.Navigator screenOptions={{headerShown: false}}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Group screenLayout={pausedWhileHidden}>{null}</Stack.Group>
  </Stack.Navigator>
);

export default RootNavigator;
