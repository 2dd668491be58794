<resources>
    <color name="evening">#0F3D44</color>
    <color name="primary">#14606B</color>
</resources>
