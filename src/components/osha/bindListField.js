/** Like a form's `bindField`, for `field` of the element at `index` of the list `listName`. */
export const bindListField = ({ values, setValues }, listName, index, field) => ({
  name: `${listName}.${index}.${field}`,
  value: values[listName][index][field],
  onChange: (value) =>
    setValues((latestValues) => ({
      [listName]: latestValues[listName].map((element, elementIndex) =>
        elementIndex === index ? { ...element, [field]: value } : element,
      ),
    })),
});
