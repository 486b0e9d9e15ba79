import { findMaker } from "./makers"

it.each([
  ["Xiaomi", "Xiaomi", ["popupWindows", "autostart"]],
  ["POCO", "Poco", ["popupWindows", "autostart"]],
  ["samsung", "Samsung", ["neverSleeping"]],
  ["Samsung Electronics", "Samsung", ["neverSleeping"]],
  ["OPPO", "Oppo", ["backgroundActivity"]],
  ["OnePlus", "OnePlus", ["backgroundActivity"]],
  ["realme", "Realme", ["backgroundActivity"]],
  ["vivo", "Vivo", ["backgroundActivity"]],
  ["HUAWEI", "Huawei", ["appLaunch"]],
  ["HONOR", "Honor", ["appLaunch"]],
])("finds the steps for manufacturer %j", (manufacturer, name, steps) => {
  expect(findMaker(manufacturer)).toEqual({ name, steps })
})

it.each(["Google", "Fairphone", ""])("finds no steps for manufacturer %j", (manufacturer) => {
  expect(findMaker(manufacturer)).toBeUndefined()
})
